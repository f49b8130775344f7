export const CopyButton = ({ text }) => (
  <button
    type="button"
    title="Copy"
    onClick={() => navigator.clipboard.writeText(text)}
  >
    {text}
  </button>
);
