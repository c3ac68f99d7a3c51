import type { CharacterAnalysis, Component, Structure } from '@inkgrid/core';
import type { ComponentTree, Part } from '../decomposition';
import { isDisplayable } from './componentForms';
import { getAxis, isEnclosure, isSingleStroke } from './componentTree';
import { RadicalRules, STROKE_RADICALS } from './radicalRules';
import { type AnalysisSources, TreeBuilder } from './treeBuilder';

/** Deeper than this, the IDS data splits a component into shapes that no dictionary files it under. */
const MAX_DICTIONARY_DEPTH = 3;

function createComponent({ component, strokeIndices }: Part): Component {
  return { code: isDisplayable(component) ? component : null, strokeIndices };
}

export class CharacterAnalyzer {
  private readonly builder: TreeBuilder;
  private readonly rules: RadicalRules;

  constructor(private readonly sources: AnalysisSources) {
    this.builder = new TreeBuilder(sources);
    this.rules = new RadicalRules(sources, this.builder);
  }

  /** `dictionaryForm` is the radical that a school dictionary gives `character`, in any of its forms. */
  analyzeCharacter(character: string, dictionaryForm = ''): CharacterAnalysis {
    const tree = this.builder.buildCharacterTree(character);
    const structure = this.classifyStructure(tree);
    const radicalPart = this.rules.findRadical(tree, structure === 'single');
    const radical = this.getMainForm(radicalPart, tree) ?? radicalPart.component;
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
    if (isEnclosure(tree)) return 'enclosing';
    const axis = getAxis(tree);
    if (axis) return axis === 'horizontal' ? 'left-right' : 'top-bottom';
    return tree.children.some(isSingleStroke) ? 'single' : 'other';
  }

  /** Two parts become three where one is an unfamiliar run of familiar ones: 撤 is 扌, 育 and 攵. */
  private listComponentParts(tree: ComponentTree): Part[] {
    const axis = getAxis(tree);
    if (axis === undefined || tree.children.length > 2) return tree.children;
    const run = tree.children.find(
      (child) =>
        getAxis(child) === axis &&
        child.children.length === 2 &&
        !this.builder.isFamiliar(child.component) &&
        child.children.every((part) => this.builder.isFamiliar(part.component) && !isSingleStroke(part)),
    );
    return tree.children.flatMap((child) => (child === run ? child.children : child));
  }

  private getMainForm({ component, strokeIndices }: Part, tree: ComponentTree): string | undefined {
    const isLast = strokeIndices.at(-1) === tree.sequence.length - 1;
    const isLeftEar =
      component === '阝' && (strokeIndices[0] === 0 || (!isLast && getAxis(tree) !== 'vertical'));
    return isLeftEar ? '阜' : this.sources.mainForms.get(component);
  }

  /** Every part of every split of `part`, the outer levels first. */
  private listDescendants(parts: Part[], depth: number): Part[] {
    if (depth === 0) return parts;
    const children = parts.flatMap((part) => this.builder.listAlternatives(part).flat());
    return [...parts, ...this.listDescendants(children, depth - 1)];
  }

  /** Null unless the character contains `form`, which rules out the dictionary data's plain errors. */
  private findDictionaryRadical(
    tree: ComponentTree,
    form: string,
    standardRadical: string,
  ): CharacterAnalysis['dictionaryRadical'] {
    const { mainForms } = this.sources;
    const mainForm = mainForms.get(form);
    if (mainForm === undefined) return null;
    const firstStroke = {
      component: STROKE_RADICALS[Number(tree.sequence[0]) - 1],
      sequence: tree.sequence[0],
      strokeIndices: [0],
    };
    const part = [...tree.children, ...this.listDescendants([tree], MAX_DICTIONARY_DEPTH), firstStroke].find(
      ({ component }) => mainForms.get(component) === mainForm,
    );
    const radical = part && this.getMainForm(part, tree);
    if (part === undefined || radical === undefined || radical === standardRadical) return null;
    return { radical, radicalStrokes: tree.sequence.length - part.sequence.length };
  }
}
