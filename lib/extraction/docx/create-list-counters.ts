import {
  createListCounter,
  MAX_LIST_LEVEL_COUNT,
  type ListCounter,
  type ListLevel,
} from '@/lib/extraction/lists/list-counter';
import {
  getAttribute,
  getIntegerAttribute,
  listChildren,
  listDescendants,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

import { getIntegerProperty, getProperty, isPropertyOn } from './word-properties';

/** An `abstractNum` element defines levels. A `num` element refers to one and can override them. */
interface NumberingDefinition {
  /** Undefined for an abstract definition. */
  listId: string | undefined;
  abstractId: string | undefined;
  levels: ListCounter['levels'];
  restartValues: ListCounter['restartValues'];
  /** The list style that this definition provides. */
  providedStyleId: string | undefined;
  /** The list style whose definition replaces this one. */
  linkedStyleId: string | undefined;
}

function parseLevel(level: XmlElement): ListLevel {
  return {
    startValue: getIntegerProperty(level, 'start') ?? 0,
    numberFormat: getProperty(level, 'numFmt') ?? 'decimal',
    template: getProperty(level, 'lvlText') ?? '',
    isLegal: isPropertyOn(level, 'isLgl'),
  };
}

export function parseNumberingDefinition(element: XmlElement): NumberingDefinition {
  const levels: ListCounter['levels'] = Array.from({ length: MAX_LIST_LEVEL_COUNT });
  for (const level of listDescendants(element, 'lvl')) {
    const levelIndex = getIntegerAttribute(level, 'ilvl') ?? 0;
    if (levelIndex < levels.length) levels[levelIndex] = parseLevel(level);
  }
  const restartValues = new Map<number, number>();
  for (const override of listChildren(element, 'lvlOverride')) {
    const startValue = getIntegerProperty(override, 'startOverride');
    if (startValue === undefined) continue;
    restartValues.set(getIntegerAttribute(override, 'ilvl') ?? 0, startValue);
  }
  return {
    listId: getAttribute(element, 'numId'),
    abstractId: getAttribute(element, 'abstractNumId') ?? getProperty(element, 'abstractNumId'),
    levels,
    restartValues,
    providedStyleId: getProperty(element, 'styleLink'),
    linkedStyleId: getProperty(element, 'numStyleLink'),
  };
}

/** Returns a counter by list id. Lists with the same abstract definition count on together. */
export function createListCounters(definitions: NumberingDefinition[]): Map<string, ListCounter> {
  const abstractDefinitions = definitions.filter(({ listId }) => listId === undefined);
  const abstractCounters = new Map(
    abstractDefinitions.map(({ abstractId, levels }) => [abstractId, createListCounter(levels)]),
  );
  for (const { abstractId, linkedStyleId } of abstractDefinitions) {
    if (linkedStyleId === undefined) continue;
    const provider = abstractDefinitions.find((other) => other.providedStyleId === linkedStyleId);
    const counter = abstractCounters.get(provider?.abstractId);
    if (counter) abstractCounters.set(abstractId, counter);
  }

  const counters = new Map<string, ListCounter>();
  for (const { listId, abstractId, levels, restartValues } of definitions) {
    const base = abstractCounters.get(abstractId);
    if (listId === undefined || !base) continue;
    const mergedLevels = levels.map((level, index) => level ?? base.levels[index]);
    counters.set(listId, { levels: mergedLevels, values: base.values, restartValues });
  }
  return counters;
}
