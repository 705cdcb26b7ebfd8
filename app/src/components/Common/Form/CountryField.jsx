import { COUNTRY_OPTIONS } from '../../../helpers/Common/countries.helper';
import PickerField from './PickerField';

export default function CountryField(props) {
  return <PickerField label="Country" placeholder="Choose a country" options={COUNTRY_OPTIONS} {...props} />;
}
