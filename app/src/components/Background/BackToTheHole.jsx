import useBackToTheHole from '../../hooks/useBackToTheHole';

export default function BackToTheHole() {
  useBackToTheHole();
  return null;
}
