/** Audits the rendered tree for what VoiceOver and TalkBack need. Each violation names its rule and its element. */
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByRole>;

type Rule = { description: string; isViolatedBy(element: Element): boolean };

const CHECKABLE_ROLES = ['checkbox', 'radio'];

/** React Native translates `aria-*` props in these components. A ScrollView, Switch or Svg drops them. */
const ARIA_HOST_TYPES = ['View', 'Text', 'TextInput'];

function getRole({ props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole;
}

function getTextContent(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join(' ');
}

function getName(element: Element): string {
  return (element.props['aria-label'] ?? element.props.accessibilityLabel ?? getTextContent(element)).trim();
}

function getCheckedState({ props }: Element): unknown {
  return props['aria-checked'] ?? props.accessibilityState?.checked;
}

function isSwitch({ type }: Element): boolean {
  return type.includes('Switch');
}

/** `accessible={false}` marks a backdrop, whose action a button also offers. */
function isPressable({ type, props }: Element): boolean {
  const pressHandler = type === 'Text' ? props.onPress : props.onClick;
  return type !== 'TextInput' && pressHandler !== undefined && props.accessible !== false;
}

function isControl(element: Element): boolean {
  return isPressable(element) || isSwitch(element) || element.type === 'TextInput';
}

function hasAccessibleAncestor({ parent }: Element): boolean {
  return parent !== null && (parent.props.accessible === true || hasAccessibleAncestor(parent));
}

/** The props of the components between `element` and its parent, such as Pressable, which the host does not receive. */
function listOwnerProps(element: Element): Record<string, unknown>[] {
  const ownerProps = [];
  for (let fiber = element.unstable_fiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    ownerProps.push(fiber.memoizedProps ?? {});
  }
  return ownerProps;
}

/** React Navigation gives each tab a long press that only emits an event, to which the app does not listen. */
function isTab({ parent }: Element): boolean {
  return parent !== null && listOwnerProps(parent).some((props) => 'descriptor' in props && 'onLongPress' in props);
}

function listActionLabels({ props }: Element): string[] {
  const actions: { label?: string }[] = props.onAccessibilityAction ? (props.accessibilityActions ?? []) : [];
  return actions.flatMap(({ label }) => (label ? [label] : []));
}

function countSwipeDirections(element: Element): number {
  const swipeableProps = listOwnerProps(element).find((props) => 'onSwipeableWillOpen' in props);
  return [swipeableProps?.renderLeftActions, swipeableProps?.renderRightActions].filter(Boolean).length;
}

function offersSwipeActions(element: Element): boolean {
  const directionCount = countSwipeDirections(element);
  return (
    directionCount === 0 || element.queryAll((child) => listActionLabels(child).length >= directionCount).length > 0
  );
}

const RULES: Rule[] = [
  { description: 'has no role', isViolatedBy: (element) => isPressable(element) && getRole(element) === undefined },
  { description: 'has no name', isViolatedBy: (element) => isControl(element) && getName(element) === '' },
  {
    description: 'has no checked state',
    isViolatedBy: (element) =>
      CHECKABLE_ROLES.includes(getRole(element) ?? '') && typeof getCheckedState(element) !== 'boolean',
  },
  {
    description: 'has no value',
    isViolatedBy: (element) =>
      ['adjustable', 'progressbar'].includes(getRole(element) ?? '') &&
      (element.props['aria-valuetext'] ?? element.props['aria-valuenow']) === undefined,
  },
  {
    description: 'is inside an accessible element, where a screen reader cannot focus it',
    isViolatedBy: (element) => isControl(element) && hasAccessibleAncestor(element),
  },
  {
    description: 'has a long press without an accessibility action',
    isViolatedBy: (element) =>
      isPressable(element) &&
      !isTab(element) &&
      listOwnerProps(element).some((props) => props.onLongPress) &&
      listActionLabels(element).length === 0,
  },
  {
    description: 'has a swipe without an accessibility action',
    isViolatedBy: (element) => !offersSwipeActions(element),
  },
  {
    description: 'has an aria-label that it ignores',
    isViolatedBy: ({ type, props }) => !ARIA_HOST_TYPES.includes(type) && props['aria-label'] !== undefined,
  },
];

export function listAccessibilityViolations(): string[] {
  return screen.container
    .queryAll((element) => !isHiddenFromAccessibility(element))
    .flatMap((element) =>
      RULES.filter((rule) => rule.isViolatedBy(element)).map(
        ({ description }) => `${element.type} "${getName(element)}" ${description}`,
      ),
    );
}
