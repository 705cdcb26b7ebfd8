import Text from './Text';

export default function ControlLabel({ label, hint }) {
  return (
    <>
      <Text variant="strong">{label}</Text>
      {hint ? (
        <Text variant="small" tone="third">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
