/** The national standard's five classes: 1 横, 2 竖, 3 撇, 4 点, 5 折. */
export type StrokeClass = 1 | 2 | 3 | 4 | 5;

/** The 32 stroke names taught in primary school. */
export const STROKE_KINDS = {
  横: { strokeClass: 1, englishName: 'horizontal' },
  提: { strokeClass: 1, englishName: 'rise' },
  竖: { strokeClass: 2, englishName: 'vertical' },
  竖钩: { strokeClass: 2, englishName: 'vertical hook' },
  撇: { strokeClass: 3, englishName: 'left sweep' },
  点: { strokeClass: 4, englishName: 'dot' },
  捺: { strokeClass: 4, englishName: 'right sweep' },
  横折: { strokeClass: 5, englishName: 'horizontal turn' },
  横撇: { strokeClass: 5, englishName: 'horizontal sweep' },
  横钩: { strokeClass: 5, englishName: 'horizontal hook' },
  横折钩: { strokeClass: 5, englishName: 'horizontal turn hook' },
  横折提: { strokeClass: 5, englishName: 'horizontal turn rise' },
  横折弯: { strokeClass: 5, englishName: 'horizontal turn bend' },
  横折折: { strokeClass: 5, englishName: 'horizontal double turn' },
  横斜钩: { strokeClass: 5, englishName: 'horizontal slant hook' },
  横折弯钩: { strokeClass: 5, englishName: 'horizontal turn bend hook' },
  横撇弯钩: { strokeClass: 5, englishName: 'horizontal sweep curve hook' },
  横折折撇: { strokeClass: 5, englishName: 'horizontal double turn sweep' },
  横折折折: { strokeClass: 5, englishName: 'horizontal triple turn' },
  横折折折钩: { strokeClass: 5, englishName: 'horizontal triple turn hook' },
  竖提: { strokeClass: 5, englishName: 'vertical rise' },
  竖折: { strokeClass: 5, englishName: 'vertical turn' },
  竖弯: { strokeClass: 5, englishName: 'vertical bend' },
  竖弯钩: { strokeClass: 5, englishName: 'vertical bend hook' },
  竖折撇: { strokeClass: 5, englishName: 'vertical turn sweep' },
  竖折折: { strokeClass: 5, englishName: 'vertical double turn' },
  竖折折钩: { strokeClass: 5, englishName: 'vertical double turn hook' },
  撇点: { strokeClass: 5, englishName: 'sweep dot' },
  撇折: { strokeClass: 5, englishName: 'sweep turn' },
  斜钩: { strokeClass: 5, englishName: 'slant hook' },
  弯钩: { strokeClass: 5, englishName: 'curve hook' },
  卧钩: { strokeClass: 5, englishName: 'lying hook' },
} as const satisfies Record<string, { strokeClass: StrokeClass; englishName: string }>;

export type StrokeKind = keyof typeof STROKE_KINDS;
