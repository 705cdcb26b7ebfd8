import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';

export default function useOpenGolfer() {
  const navigation = useNavigation();
  return (golferId) => navigation.navigate(ROUTES.GOLFER, { golferId });
}
