import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import SlotGrid from '../../../src/components/Booking/SlotGrid';
import SlotTile from '../../../src/components/Booking/SlotTile';
import { Segments, StatTiles } from '../../../src/components/Common';
import Shortcuts from '../../../src/components/Rounds/Home/Shortcuts';
import ModeChoice from '../../../src/components/Rounds/Setup/ModeChoice';
import page from '../../../src/styles/Common/page.styles';
import { overgrownBoxes } from '../../support/phoneLayout';

const SLOTS = ['07:00', '07:10', '07:20', '07:30', '07:40'].map((time) => ({
  id: time,
  time,
  capacity: 4,
  booked: 0,
  listPrice: 60,
  discountPrice: 50,
  currency: 'GBP',
}));
const CHOICES = ['Gross', 'Net', 'Points', 'Putts'].map((label, value) => ({ label, value }));

const GROUPS = {
  'New round’s modes': <ModeChoice value="individual" />,
  'Score’s shortcuts': <Shortcuts />,
  'tee times': <SlotGrid items={SLOTS}>{(slot) => <SlotTile slot={slot} />}</SlotGrid>,
  figures: <StatTiles stats={CHOICES} />,
  segments: <Segments label="Show" options={CHOICES} value={0} />,
};

describe.each([1, 1.35, 2])('with the system’s text at %s times', (fontScale) => {
  beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));

  test.each(Object.keys(GROUPS))('%s are no taller on a phone than their contents need', (name) => {
    render(
      <NavigationContainer>
        <ScrollView contentContainerStyle={page.content}>{GROUPS[name]}</ScrollView>
      </NavigationContainer>,
    );
    expect(overgrownBoxes()).toEqual([]);
  });
});
