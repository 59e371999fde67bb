import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** Host elements that match `predicate` and that a screen reader can reach. */
export function listVisibleElements(predicate) {
  return screen.UNSAFE_root.findAll(
    (element) =>
      typeof element.type === 'string' && predicate(element) && !isHiddenFromAccessibility(element),
  );
}

/** Host ancestors, innermost first. */
export function listAncestors(element) {
  const ancestors = [];
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'string') ancestors.push(ancestor);
  }
  return ancestors;
}
