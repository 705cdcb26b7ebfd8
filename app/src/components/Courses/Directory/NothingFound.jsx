import { useNavigation } from '@react-navigation/native';
import { countryName } from '../../../helpers/Common/countries.helper';
import { Button, Empty } from '../../Common';

export default function NothingFound({ directory: { country, setCountry, filters } }) {
  const navigation = useNavigation();
  return (
    <Empty
      icon="magnify"
      title={country ? `No courses found in ${countryName(country)}` : 'No courses found'}
      message="Try the town, or fewer words. If the course is missing, add it and play today."
      action={{ label: 'Add a course', onPress: () => navigation.navigate('AddCourse', { name: filters.q }) }}
    >
      {country && <Button kind="quiet" label="Search all countries" onPress={() => setCountry(null)} />}
    </Empty>
  );
}
