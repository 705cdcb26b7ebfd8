import { Notice } from '../../Common';

export default function SharingNotice() {
  return (
    <Notice message="Members see totals from your finished rounds on the leaderboard, but not your cards. Private rounds are left out." />
  );
}
