function createNameSet(names: string): Set<string> {
  return new Set(names.split(' '));
}

/** Elements that start and end a line. */
export const BLOCK_ELEMENTS = createNameSet(
  'address article aside blockquote body br button caption center dd details div dl dt fieldset ' +
    'figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main ol p pre section ' +
    'summary table td textarea th title tr ul',
);
export const HEADING_ELEMENTS = createNameSet('h1 h2 h3 h4 h5 h6 title');

const NON_CONTENT_ELEMENTS = createNameSet(
  'annotation audio canvas datalist iframe nav noscript rp rt script select style svg template ' +
    'video xml',
);
const NON_CONTENT_ROLES = createNameSet('menu menubar navigation search');
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;

/** Scripts, site navigation and hidden elements. `hidden="until-found"` is a collapsed section. */
export function isExcludedElement(name: string, attributes: Record<string, string>): boolean {
  return (
    NON_CONTENT_ELEMENTS.has(name) ||
    NON_CONTENT_ROLES.has(attributes.role) ||
    (attributes.hidden !== undefined && attributes.hidden !== 'until-found') ||
    // A page hides its body until its scripts have run.
    (name !== 'body' && name !== 'html' && HIDDEN_STYLE.test(attributes.style ?? ''))
  );
}
