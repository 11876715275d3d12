import Notice from './Notice';

/** A failed submission that belongs to no single field. */
export default function FormError({message, style}) {
  if (!message) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      style={style}
    />
  );
}
