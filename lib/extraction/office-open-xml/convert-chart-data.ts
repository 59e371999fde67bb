import { createTableLine, type LineDraft } from '@/lib/extraction/page-builder';
import { createNumberFormatter } from '@/lib/extraction/spreadsheet/create-number-formatter';
import {
  findChild,
  getTextContent,
  listDescendants,
  type XmlElement,
} from '@/lib/extraction/xml/xml-element';

/** Returns the cached values of one dimension of a series as displayed, by point index. */
function readPoints(series: XmlElement | undefined, dimensionName: string): Map<string, string> {
  const dimension = findChild(series, dimensionName);
  const [formatCode] = listDescendants(dimension, 'formatCode').map(getTextContent);
  const formatNumber = formatCode ? createNumberFormatter(formatCode) : null;
  const [innermostLevel = dimension] = listDescendants(dimension, 'lvl');
  return new Map(
    listDescendants(innermostLevel, 'pt').map((point) => {
      const text = getTextContent(findChild(point, 'v'));
      const value = Number.parseFloat(text);
      return [
        point.attributes.idx,
        formatNumber && Number.isFinite(value) ? formatNumber(value) : text,
      ];
    }),
  );
}

/** Writes a chart as a table with one row per category and one column per series. */
export function convertChartData(chart: XmlElement | undefined): LineDraft[] {
  const seriesList = listDescendants(chart, 'ser');
  const categories = readPoints(seriesList[0], 'cat');
  if (categories.size === 0) return [];

  const names = seriesList.map((series) =>
    getTextContent(listDescendants(findChild(series, 'tx'), 'v')[0]),
  );
  const columns = seriesList.map((series) => readPoints(series, 'val'));
  const rows = Array.from(categories, ([pointIndex, category]) =>
    createTableLine('tableRow', [
      category,
      ...columns.map((points) => points.get(pointIndex) ?? ''),
    ]),
  );
  return [createTableLine('tableHeader', ['', ...names])].concat(rows);
}
