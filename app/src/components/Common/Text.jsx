import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import layout from '../../styles/Common/layout.styles';
import { faces, tones } from '../../styles/Common/text.styles';

/** `variant` names a face in theme/type.js and `tone` a colour in theme/colors.js. */
export default memo(function Text({ variant = 'body', tone = 'ink', centred, figures, fill, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        faces[variant],
        tones[tone],
        centred && layout.centredText,
        figures && layout.figures,
        fill && layout.fill,
        style,
      ]}
      {...props}
    />
  );
});
