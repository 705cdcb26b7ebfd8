import useReadyForNoSignal from '../../hooks/useReadyForNoSignal';

export default function ReadyForNoSignal() {
  useReadyForNoSignal();
  return null;
}
