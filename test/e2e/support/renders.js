// Stands in for React's developer tools, which React tells of every commit.
const installHook = () => {
  const PERFORMED_WORK = 1;
  window.renders = {};

  const visit = (fiber, names) => {
    if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK) {
      names.add(fiber.type.name);
    } else if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) visit(child, names);
    }
    return names;
  };

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => {
      for (const name of visit(root.current, new Set())) {
        window.renders[name] = (window.renders[name] ?? 0) + 1;
      }
    },
  };
};

/** From the next page load, counts by name the components at which a render began. */
export const watchRenders = async (page) => {
  await page.addInitScript(installHook);
  return {
    during: async (action) => {
      await page.evaluate(() => Object.assign(window, {renders: {}}).renders);
      await action();
      return page.evaluate(() => window.renders);
    },
  };
};
