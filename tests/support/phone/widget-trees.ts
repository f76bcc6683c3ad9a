function nodesOf(node, childrenOf) {
  return [
    node,
    ...[childrenOf(node) ?? []]
      .flat()
      .flatMap((child) => (child ? nodesOf(child, childrenOf) : [])),
  ];
}

function box(label, target) {
  return { label, title: label.split(', ')[0], isDone: !label.endsWith(', not done'), target };
}

/** What a person would see in the tree that the library hands to Java. */
export function readAndroidWidget(tree) {
  const nodes = nodesOf(tree, (node) => node.children);
  const props = nodes.map((node) => node.props);
  return {
    nodes,
    texts: props.map(({ text }) => text).filter(Boolean),
    boxes: props
      .filter((p) => p.clickAction === 'SET_DONE')
      .map((p) => box(p.accessibilityLabel, p)),
    links: props.map((p) => p.clickActionData?.uri).filter(Boolean),
  };
}

/** The same for the tree that the extension hands to Swift. */
export function readIosWidget(tree) {
  const under = (node) => nodesOf(node, ({ props }) => props.children);
  const nodes = under(tree);
  const labelOf = (button) =>
    under(button)
      .flatMap(({ props }) => props.modifiers ?? [])
      .find(({ $type }) => $type === 'accessibilityLabel').label;
  return {
    nodes,
    texts: nodes.map(({ props }) => props.text).filter(Boolean),
    boxes: nodes
      .filter(({ type }) => type === 'Button')
      .map((node) => box(labelOf(node), node.props.target)),
    links: nodes.map(({ props }) => props.destination).filter(Boolean),
  };
}
