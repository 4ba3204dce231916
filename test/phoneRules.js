// What a browser forgives and a phone does not. `settle` holds every screen that a test reaches to these rules.
const TAKES_TEXT = ['Text', 'TextInput'];

const wordsOf = node =>
  typeof node === 'string' ? node : (node.props.accessibilityLabel ?? (node.children ?? []).map(wordsOf).join(' '));
const isControl = ({ type, props }) => type === 'TextInput' || (props.accessible && props.onClick);

function faultsIn(node, spokenAsOne) {
  const layered = /Modal|Overlay/.test(node.type);
  const around = !layered && (spokenAsOne || node.props.accessible);
  return (node.children ?? []).flatMap(child => {
    if (typeof child === 'string')
      return child && !TAKES_TEXT.includes(node.type) ? `"${child}" is outside <Text>` : [];
    if (around && isControl(child)) return `VoiceOver cannot reach "${wordsOf(child)}" inside an accessible view`;
    return faultsIn(child, around);
  });
}

/** The faults in a rendered tree, as `toJSON` gives it. */
module.exports.phoneFaults = tree => faultsIn({ props: {}, children: [tree ?? []].flat() });
