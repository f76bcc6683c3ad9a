const LIST_LINK = 'choresfortwo:///';

function nodesOf(node, childrenOf) {
  return [
    node,
    ...[childrenOf(node) ?? []]
      .flat()
      .flatMap((child) => (child ? nodesOf(child, childrenOf) : [])),
  ];
}

/** `controls` have a `label`, and a `target` to press or a `link` to open. */
function reading(nodes, controls) {
  const boxes = controls
    .filter(({ label }) => /, (not )?done$/.test(label))
    .map((box) => ({
      ...box,
      title: box.label.split(', ')[0],
      isDone: !box.label.endsWith(', not done'),
    }));
  return {
    nodes,
    controls,
    boxes,
    texts: nodes.map(({ props }) => props.text).filter(Boolean),
    undo: controls.find(({ label }) => label.startsWith('Undo: ')),
    /** The links that do more than open the list. */
    links: controls.map(({ link }) => link).filter((link) => link && link !== LIST_LINK),
  };
}

/** What a person would see in the tree that the library hands to Java. */
export function readAndroidWidget(tree) {
  const nodes = nodesOf(tree, (node) => node.children);
  const controls = nodes
    .filter(({ props }) => props.clickAction)
    .map(({ props }) => ({
      label: props.accessibilityLabel,
      ...(props.clickAction === 'OPEN_URI'
        ? { link: props.clickActionData.uri }
        : { target: props }),
    }));
  return reading(nodes, controls);
}

/** The same for the tree that the extension hands to Swift. */
export function readIosWidget(tree) {
  const under = (node) => nodesOf(node, ({ props }) => props.children);
  const nodes = under(tree);
  const controls = nodes
    .filter(({ type }) => type === 'Button' || type === 'LinkView')
    .map((node) => ({
      label: under(node)
        .flatMap(({ props }) => props.modifiers ?? [])
        .find(({ $type }) => $type === 'accessibilityLabel').label,
      target: node.props.target,
      link: node.props.destination,
    }));
  return reading(nodes, controls);
}
