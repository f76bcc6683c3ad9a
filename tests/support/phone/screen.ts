/** Fabric's native half: a tree of views that can be read and touched, with no layout. */
export class Screen {
  roots = [];
  commands = [];
  time = 0;
  laidOut = new Set();

  manager() {
    const clone = (node, props, children) => ({
      ...node,
      props: { ...node.props, ...props },
      children,
    });
    return {
      createNode: (tag, type, _root, props, handle) => ({
        tag,
        type,
        props: { ...props },
        handle,
        // How Reanimated tells a native object, which it passes to the UI thread uncopied.
        REANIMATED_MAGIC_KEY: true,
        children: [],
      }),
      cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
      cloneNodeWithNewChildren: (node) => clone(node, {}, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, children) => {
        this.roots = children;
        setImmediate(() => this.layOut());
      },
      registerEventHandler: (handler) => (this.dispatch = handler),
      dispatchCommand: (node, name) => this.commands.push([node.props.accessibilityLabel, name]),
      configureNextLayoutAnimation: () => this.commands.push([null, 'animate']),
      measureInWindow: (_node, done) => done(0, 0, 100, 44),
      unstable_getCurrentEventPriority: () => 0,
      unstable_DiscreteEventPriority: 1,
    };
  }

  /** Gives each new view that waits for a size the whole window, or the whole of its safe area. */
  layOut() {
    const frame = { x: 0, y: 0, width: 390, height: 844 };
    const insets = { top: 47, bottom: 34, left: 0, right: 0 };
    const safe = { ...frame, y: insets.top, height: frame.height - insets.top - insets.bottom };
    const inSafeArea = new Set(
      this.ofType(/^RNCSafeAreaView$/).flatMap(({ children }) => children),
    );
    for (const node of this.all().filter(({ tag }) => !this.laidOut.has(tag))) {
      this.laidOut.add(node.tag);
      if (node.type === 'RNCSafeAreaProvider')
        this.send(node, 'topInsetsChange', { frame, insets });
      else if (node.props.onLayout)
        this.send(node, 'topLayout', { layout: inSafeArea.has(node) ? safe : frame });
    }
  }

  all(nodes = this.roots) {
    return nodes.flatMap((node) => [node, ...this.all(node.children)]);
  }

  textOf = (node) =>
    this.all([node])
      .map(({ type, props }) => (type === 'RCTRawText' ? props.text : ''))
      .join('');
  texts = () =>
    this.all()
      .filter(({ type }) => type === 'RCTText')
      .map(this.textOf);
  ofType = (pattern) => this.all().filter(({ type }) => pattern.test(type));

  /** The topmost control whose name is, or begins with, the given one. */
  control(name) {
    const controls = this.all().filter(
      ({ type, props }) => props.accessible || /TextInput/.test(type),
    );
    const nameOf = (node) => node.props.accessibilityLabel ?? this.textOf(node);
    const named = (test) =>
      controls.findLast((node) => node.type !== 'RCTText' && test(nameOf(node)));
    const found = named((label) => label === name) ?? named((label) => label.startsWith(name));
    if (!found) throw new Error(`No “${name}” among: ${controls.map(nameOf).join(' | ')}`);
    return found;
  }

  send(node, event, payload = {}) {
    this.dispatch(node.handle, event, { target: node.tag, ...payload });
  }

  finger(name, event) {
    const node = this.control(name);
    const touch = {
      target: node.tag,
      identifier: 0,
      pageX: 1,
      pageY: 1,
      timestamp: (this.time += 1000),
    };
    const touches = event === 'topTouchStart' ? [touch] : [];
    this.send(node, event, { ...touch, touches, changedTouches: [touch] });
  }

  tap(name) {
    this.finger(name, 'topTouchStart');
    this.finger(name, 'topTouchEnd');
  }

  type = (name, text) => this.send(this.control(name), 'topChange', { text, eventCount: 1 });
  submit = (name) => this.send(this.control(name), 'topSubmitEditing');
}
