import { screen } from '@testing-library/react-native';

const listElements = (root) => root.findAll(() => true);
const getName = ({ type }) => (typeof type === 'string' ? type : (type.displayName ?? type.name ?? 'Anonymous'));

/** Runs `action`, and resolves with the name of each element that was rendered outside the component `boundary`. */
export async function listRendersOutside(boundary, action) {
  // An element has a new props object whenever the component that creates it has rendered.
  const previousProps = new Map(listElements(screen.UNSAFE_root).map((element) => [element, element.props]));
  await action();
  const innerElements = new Set(listElements(screen.UNSAFE_getByType(boundary)));
  return listElements(screen.UNSAFE_root)
    .filter((element) => !innerElements.has(element) && previousProps.get(element) !== element.props)
    .map(getName);
}
