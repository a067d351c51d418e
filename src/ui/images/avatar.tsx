import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarSizes, avatarTints, fontFamilies, type AvatarSize } from '../theme';
import { getInitials } from './initials';
import { PhotoOverlay, type PhotoProps } from './photo-overlay';

const RADIUS_RATIO = 0.3;
const FONT_SIZE_RATIO = 0.35;

type AvatarProps = PhotoProps & { name: string; size?: AvatarSize };

/** A person's photo or initials. It is decorative: show the name next to it. */
export function Avatar({ name, size = 'md', source, cachePolicy }: AvatarProps): ReactElement {
  const width = avatarSizes[size];
  const { background, foreground } = selectTint(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width, height: width, borderRadius: width * RADIUS_RATIO, backgroundColor: background },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: foreground, fontSize: Math.ceil(width * FONT_SIZE_RATIO) }]}
      >
        {getInitials(name)}
      </Text>
      <PhotoOverlay source={source} cachePolicy={cachePolicy} />
    </View>
  );
}

function selectTint(name: string): (typeof avatarTints)[number] {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarTints[checksum % avatarTints.length] ?? avatarTints[0];
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initials: { fontFamily: fontFamilies.title },
});
