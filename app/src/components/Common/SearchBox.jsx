import { useState } from 'react';
import { TextInput, View } from 'react-native';
import styles from '../../styles/Common/fields.styles';
import { colors } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchBox({ label, value, onChange, placeholder = label, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Icon name="magnify" tone="third" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        placeholder={placeholder}
        placeholderTextColor={colors.third}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[styles.input, styles.searchInput]}
        {...props}
      />
      {value ? <IconButton icon="close-circle" tone="edge" label="Clear search" onPress={() => onChange('')} /> : null}
    </View>
  );
}
