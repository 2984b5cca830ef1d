/**
 * Records renders through the hook that React DevTools uses. Import it before
 * the renderer, which looks for the hook once, as it loads.
 */
const PERFORMED_WORK_FLAG = 1;

let commits = [];

const getName = ({ type }) => type.displayName ?? type.name;

const hasRendered = fiber =>
  typeof fiber.type === 'function' &&
  // eslint-disable-next-line no-bitwise
  (fiber.flags & PERFORMED_WORK_FLAG) !== 0;

/** `isOrigin` marks a component that rendered although no ancestor did. */
const listRenders = (fiber, hasAncestorRendered) => {
  const renders = hasRendered(fiber)
    ? [
        {
          name: getName(fiber),
          props: fiber.memoizedProps,
          isOrigin: !hasAncestorRendered,
          isUpdate: fiber.alternate !== null,
        },
      ]
    : [];
  const isRendered = hasAncestorRendered || renders.length > 0;
  // React reuses the children of a subtree that has no update.
  if (fiber.child !== fiber.alternate?.child) {
    for (let child = fiber.child; child; child = child.sibling) {
      renders.push(...listRenders(child, isRendered));
    }
  }
  return renders;
};

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (rendererId, root) =>
    commits.push(listRenders(root.current, false)),
};

/** Resolves with one array of renders for each commit during `action`. */
export const recordRenders = async action => {
  commits = [];
  await action();
  return commits.filter(renders => renders.length > 0);
};
