import { memo } from 'react';
import { Text as PaperText } from 'react-native-paper';
import layout from '../../styles/layout.styles';
import { colors } from '../../theme';

/** `variant` names a face in theme/type.js and `tone` a colour in theme/colors.js. */
export default memo(function Text({ variant = 'body', tone = 'ink', centred, figures, fill, style, ...props }) {
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={2}
      style={[
        { color: colors[tone] },
        centred && layout.centredText,
        figures && layout.figures,
        fill && layout.fill,
        style,
      ]}
      {...props}
    />
  );
});
