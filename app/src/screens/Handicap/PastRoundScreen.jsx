import { Segments } from '../../components/Common';
import PaperCardPage from '../../components/Handicap/PaperCardPage';
import TotalPage from '../../components/Handicap/TotalPage';
import { confirmDiscard } from '../../hooks/Common/useDiscardWarning';
import usePreference from '../../hooks/Common/usePreference';

const WAYS = [
  { value: 'card', label: 'Hole by hole' },
  { value: 'total', label: 'Just the total' },
];

export default function PastRoundScreen({ route }) {
  const [way, setWay] = usePreference('pastRoundWay', 'card');
  const WayPage = way === 'card' ? PaperCardPage : TotalPage;
  const wayChoice = (hasUnsaved) => (
    <Segments
      label="What you have"
      options={WAYS}
      value={way}
      onChange={async (chosen) => chosen !== way && (!hasUnsaved || (await confirmDiscard())) && setWay(chosen)}
    />
  );
  return <WayPage title="Add a past round" courseId={route.params?.courseId} wayChoice={wayChoice} />;
}
