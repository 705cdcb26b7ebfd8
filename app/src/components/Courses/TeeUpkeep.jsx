export default function TeeUpkeep({ children }) {
  return children;
}
