import { RADIUS } from "@constants/layout";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../ui/Layout";
import { Photo } from "../ui/Photo";
import { PhotoViewer } from "../ui/PhotoViewer";
import { Tap } from "../ui/Tap";

/** The photos of one entry: the first at full width and the rest as thumbnails. Each opens the viewer. */
export function PhotoMosaic({ urls, caption }: { urls: string[]; caption: string }): ReactElement | null {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [firstUrl, ...otherUrls] = urls;
  if (firstUrl === undefined) return null;
  return (
    <Column gap={8}>
      <Tap aria-label="View photo 1" onPress={() => setViewerIndex(0)}>
        <Photo url={firstUrl} style={styles.cover} />
      </Tap>
      {otherUrls.length > 0 && (
        <Row>
          {otherUrls.map((url, index) => (
            <Tap
              key={url}
              aria-label={`View photo ${index + 2}`}
              style={styles.cell}
              onPress={() => setViewerIndex(index + 1)}
            >
              <Photo url={url} style={styles.thumbnail} />
            </Tap>
          ))}
        </Row>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={urls.map((url) => ({ url, caption }))}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 10, borderRadius: RADIUS.card },
  cell: { flex: 1, maxWidth: 96 },
  thumbnail: { aspectRatio: 1, borderRadius: RADIUS.field },
});
