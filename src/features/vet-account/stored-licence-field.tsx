import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';

import { PhotoPermissionBanner, useIsPhotoAccessDenied } from '@/features/photos/photo-permission';
import { PhotoSourceSheet } from '@/features/photos/photo-source-sheet';
import { Button, Field, ListRow, RowGroup, useSheetState } from '@/ui';

import type { VetProfileForm } from './vet-profile-form';

/** Has no preview, because the server serves a submitted licence photo only to moderators. */
export function StoredLicenceField({ form }: { form: VetProfileForm }): ReactElement {
  const sourceSheet = useSheetState();
  const isPhotoAccessDenied = useIsPhotoAccessDenied();

  function replacePhoto([uri]: string[]): void {
    if (uri) form.setValue('licencePhoto', { uri }, { shouldDirty: true });
  }

  return (
    <Field label="Licence photo" hint="Only our moderators can see it.">
      <RowGroup>
        <ListRow
          icon={LockSimpleIcon}
          title="On file"
          trailing={
            <Button
              label="Replace"
              accessibilityLabel="Replace licence photo"
              variant="text"
              size="small"
              isDisabled={isPhotoAccessDenied}
              onPress={sourceSheet.open}
            />
          }
        />
      </RowGroup>
      <PhotoPermissionBanner />
      <PhotoSourceSheet {...sourceSheet.props} selectionLimit={1} onPick={replacePhoto} />
    </Field>
  );
}
