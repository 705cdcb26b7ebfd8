import { MILESTONES } from '@golf-community/rules/handicap/achievements';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { whenPlayed } from '../../../helpers/Handicap/handicapText.helper';
import { IconButton, ListRow, RowGroup, Section } from '../../Common';

export default function Achievements({ earned }) {
  const navigation = useNavigation();
  const ahead = MILESTONES.filter(({ key }) => !earned.some((achievement) => achievement.key === key));
  return (
    <Section title="Achievements">
      <RowGroup>
        {earned.map(({ key, title, detail, courseName, ...round }) => (
          <ListRow
            key={key}
            icon="trophy"
            tint="dark"
            title={title}
            subtitle={`${detail}\n${dotted([formatDate(whenPlayed(round)), courseName])}`}
            trailing={
              <IconButton
                icon="share-variant-outline"
                label={`Share ${title}`}
                onPress={() => navigation.navigate(ROUTES.COMPOSE, { achievement: key })}
              />
            }
          />
        ))}
        {ahead.map(({ key, goal }) => (
          <ListRow key={key} icon="trophy-outline" tint="neutral" tone="third" title={goal} subtitle="Still to come" />
        ))}
      </RowGroup>
    </Section>
  );
}
