import type { CharacterAnalysis, Component, Structure } from '@inkgrid/core';
import { type ComponentTree, getAxis, type Part } from '../decomposition';
import { isDisplayable } from './componentForms';
import { isEnclosure, isSingleStroke } from './componentTree';
import { findDictionaryPart } from './dictionaryRadical';
import { RadicalRules } from './radicalRules';
import { type AnalysisSources, TreeBuilder } from './treeBuilder';

function createComponent({ component, strokeIndices }: Part): Component {
  return { code: isDisplayable(component) ? component : null, strokeIndices };
}

export class CharacterAnalyzer {
  private readonly builder: TreeBuilder;
  private readonly rules: RadicalRules;

  constructor(private readonly sources: AnalysisSources) {
    this.builder = new TreeBuilder(sources);
    this.rules = new RadicalRules(this.builder);
  }

  /** `dictionaryForm` is the radical that a school dictionary gives `character`, in any of its forms. */
  analyzeCharacter(character: string, dictionaryForm = ''): CharacterAnalysis {
    const tree = this.builder.buildCharacterTree(character);
    const structure = this.classifyStructure(tree);
    const radicalPart = this.rules.findRadical(tree, structure === 'single');
    const radical = this.getMainForm(radicalPart, tree);
    const totalStrokes = tree.sequence.length;
    return {
      radical,
      radicalForm: isDisplayable(radicalPart.component) ? radicalPart.component : radical,
      dictionaryRadical: this.findDictionaryRadical(tree, dictionaryForm, radical),
      radicalStrokes: totalStrokes - radicalPart.strokeIndices.length,
      radicalStrokeIndices: radicalPart.strokeIndices,
      totalStrokes,
      structure,
      components:
        structure === 'single'
          ? []
          : this.listComponentParts(tree)
              .map(createComponent)
              .sort((first, second) => first.strokeIndices[0] - second.strokeIndices[0]),
    };
  }

  private classifyStructure(tree: ComponentTree): Structure {
    if (tree.operator === null || this.sources.singleCharacters.has(tree.component)) return 'single';
    const hasStrokePart = tree.children.some(isSingleStroke);
    const isBoundForm = this.builder.isRadical(tree) && !this.sources.standardCharacters.has(tree.component);
    if (hasStrokePart && isBoundForm) return 'single';
    if (isEnclosure(tree)) return 'enclosing';
    const axis = getAxis(tree);
    if (axis) return axis === 'horizontal' ? 'left-right' : 'top-bottom';
    return hasStrokePart ? 'single' : 'other';
  }

  /** Two parts become three where one is an unfamiliar run of familiar ones: 撤 is 扌, 育 and 攵. */
  private listComponentParts(tree: ComponentTree): Part[] {
    const axis = getAxis(tree);
    if (axis === undefined || tree.children.length > 2) return tree.children;
    const run = tree.children.find(
      (child) =>
        getAxis(child) === axis &&
        child.children.length === 2 &&
        !this.builder.isFamiliar(child) &&
        child.children.every((part) => this.builder.isFamiliar(part) && !isSingleStroke(part)),
    );
    return tree.children.flatMap((child) => (child === run ? child.children : child));
  }

  /** 阝 is 阜 on the left of its neighbour and 邑 on the right. */
  private getMainForm({ component, strokeIndices }: Part, tree: ComponentTree): string {
    const isLast = strokeIndices.at(-1) === tree.sequence.length - 1;
    const isLeftForm =
      component === '阝' && (strokeIndices[0] === 0 || (!isLast && getAxis(tree) !== 'vertical'));
    return isLeftForm ? '阜' : (this.sources.mainForms.get(component) ?? component);
  }

  private findDictionaryRadical(
    tree: ComponentTree,
    form: string,
    standardRadical: string,
  ): CharacterAnalysis['dictionaryRadical'] {
    const part = findDictionaryPart(tree, form, this.builder, this.sources);
    if (part === undefined) return null;
    const radical = this.getMainForm(part, tree);
    const radicalStrokes = tree.sequence.length - part.sequence.length;
    return radical === standardRadical ? null : { radical, radicalStrokes };
  }
}
