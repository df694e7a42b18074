// A user's photo, or their initial on a colour derived from their id.
import { skipToken } from '@reduxjs/toolkit/query';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getInitial } from '../../helpers/users';
import type { UserSummary } from '../../services/api/generatedApi';
import { useGetPhotoUriQuery } from '../../services/api/photoApi';
import { AVATAR_COLORS } from '../../theme/palettes';
import { radii } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  user: Pick<UserSummary, 'id' | 'displayName' | 'photoUrl'>;
  size?: number;
  /** A photo on this phone, shown instead of the user's. */
  previewUri?: string;
}

const DEFAULT_SIZE = 40;
const INITIAL_SIZE_RATIO = 0.44;

function getAvatarColor(userId: string): string | undefined {
  const checksum = [...userId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

export function Avatar({
  user,
  size = DEFAULT_SIZE,
  previewUri,
}: AvatarProps): ReactElement {
  const { currentData: photoUri } = useGetPhotoUriQuery(
    user.photoUrl ?? skipToken
  );
  const uri = previewUri ?? photoUri;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(user.id) },
      ]}
    >
      {user.displayName ? (
        <AppText
          variant="button"
          color="onFill"
          allowFontScaling={false}
          style={{ fontSize: size * INITIAL_SIZE_RATIO }}
        >
          {getInitial(user.displayName)}
        </AppText>
      ) : (
        <Icon glyph={User} color="onFill" size={size / 2} />
      )}
      {uri !== undefined && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    overflow: 'hidden',
  },
});
