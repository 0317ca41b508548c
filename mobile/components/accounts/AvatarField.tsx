import { RADIUS } from "@constants/layout";
import type { PhotoDraft } from "@lib/media/usePhotoDraft";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { PermissionNotice, Problem } from "../ui/Notice";
import { Avatar } from "../ui/Photo";

const AVATAR_SIZE = 112;

/** `draft` must have a limit of 1. */
export function AvatarField({ handle, draft }: { handle: string; draft: PhotoDraft }): ReactElement {
  const [photo] = draft.photos;
  const isUploading = photo !== undefined && !photo.url && !photo.failure;

  return (
    <Column gap={12}>
      <Column gap={16} align="center">
        {photo?.file ? (
          <Image source={photo.file.uri} accessibilityLabel="Your new photo" style={styles.preview} />
        ) : (
          <Avatar handle={handle} url={photo?.url ?? null} size={AVATAR_SIZE} />
        )}
        <Row wrap>
          <Button
            kind="tinted"
            size="pill"
            icon="camera-outline"
            label={photo ? "Change photo" : "Add photo"}
            busy={isUploading}
            onPress={() => draft.pick()}
          />
          {photo?.failure && (
            <Button kind="danger" size="pill" label="Retry" onPress={() => draft.retry(photo.id)} />
          )}
          {photo && (
            <Button
              kind="secondary"
              size="pill"
              label="Remove"
              aria-label="Remove photo"
              onPress={() => draft.remove(photo.id)}
            />
          )}
        </Row>
      </Column>
      <Problem message={photo?.failure ?? draft.pickErrors[0]} />
      {draft.permissionDenied && (
        <PermissionNotice message="Wrenchfolio needs access to your photos to use the one you pick." />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: RADIUS.full },
});
