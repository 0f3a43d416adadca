const WINDOW = {x: 0, y: 0, width: 360, height: 640};
export const SYSTEM_BARS = {top: 24, bottom: 48, left: 0, right: 0};

const withProps = (view, changes) => {
  const props = {...view.props, ...changes};
  if (/NaN|Infinity/.test(props.d)) throw new Error(`Android stops on the path ${props.d}`);
  // As on Android, a view stays disabled until it is told that it is not.
  return {...view, props, disabled: props.accessibilityState?.disabled ?? view.disabled};
};

const flatten = (view) => {
  const shown = view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
  return [view].concat(shown.flatMap(flatten));
};

export const nameOf = (view) =>
  view.props.accessibilityLabel ??
  flatten(view)
    .map(({props}) => props.text?.replace(/\s+/g, ' '))
    .find((text) => /\w/.test(text ?? ''));

/** Takes the place of Fabric's native half. It keeps the tree of views, and lays nothing out. */
export const createViews = () => {
  let roots = [];
  let dispatch;
  const send = (view, event, payload = {}) => dispatch(view.fiber, event, payload);

  const announceSize = (view) => {
    if (view.props.onLayout) send(view, 'topLayout', {layout: WINDOW});
    if (view.type !== 'RNCSafeAreaProvider') return;
    send(view, 'topInsetsChange', {insets: SYSTEM_BARS, frame: WINDOW});
  };

  const uiManager = {
    createNode: (tag, type, rootTag, props, fiber) => {
      const view = withProps({type, fiber, children: []}, props);
      setImmediate(announceSize, view);
      return view;
    },
    cloneNodeWithNewProps: withProps,
    cloneNodeWithNewChildren: (view) => ({...view, children: []}),
    cloneNodeWithNewChildrenAndProps: (view, props) => withProps({...view, children: []}, props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (rootTag, set) => (roots = set),
    dispatchCommand: () => {},
    registerEventHandler: (handler) => (dispatch = handler),
  };

  return {uiManager, send, all: () => roots.flatMap(flatten)};
};
