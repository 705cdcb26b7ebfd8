import { LENGTH_UNITS } from '../../constants/courses.constants';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import { Segments } from '../Common';

export default function UnitSwitch() {
  const [unit, setUnit] = useLengthUnit();
  return <Segments label="Lengths in" options={LENGTH_UNITS} value={unit} onChange={setUnit} />;
}
