import { ActionIcon, Group, Modal, Text, UnstyledButton } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { ArrowLeft2, ArrowRight2 } from 'iconsax-reactjs';
import { useState } from 'react';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { useDateFormat } from '../../format/useDateFormat';
import classes from './reportDetail.module.css';
import { ReportImage } from './ReportImage';

export function PhotoGallery({ report }: { report: Schemas['ReportDetail'] }) {
  const { photos } = report.content;
  const { formatDateTime } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [photoIndex, setPhotoIndex] = useState(0);
  const photo = photos[photoIndex];

  function showNeighbor(offset: number) {
    setPhotoIndex((photoIndex + offset + photos.length) % photos.length);
  }

  useHotkeys(
    isOpen
      ? [
          ['ArrowLeft', () => showNeighbor(-1)],
          ['ArrowRight', () => showNeighbor(1)],
        ]
      : [],
  );

  return (
    <Card title="Photos">
      <div className={classes.thumbnails}>
        {photos.map(({ id, sha256 }, index) => (
          <UnstyledButton
            key={id}
            bdrs="lg"
            aria-label={`Open photo ${index + 1}`}
            onClick={() => {
              setPhotoIndex(index);
              setIsOpen(true);
            }}
          >
            <ReportImage
              report={report}
              mediaKey={`${sha256}.jpg`}
              alt={`Photo ${index + 1}`}
              className={classes.thumbnail}
            />
          </UnstyledButton>
        ))}
      </div>
      {photo && (
        <Modal
          opened={isOpen}
          onClose={() => setIsOpen(false)}
          title={`Photo ${photoIndex + 1} of ${photos.length}`}
          size="60rem"
        >
          <ReportImage
            report={report}
            mediaKey={`${photo.sha256}.jpg`}
            alt={`Photo ${photoIndex + 1}`}
            className={classes.fullPhoto}
          />
          <Group mt="md" gap="xs">
            <Text c="dimmed" flex={1}>
              Taken {formatDateTime(photo.takenAt)}
            </Text>
            {photos.length > 1 && (
              <>
                <ActionIcon
                  variant="default"
                  size={44}
                  aria-label="Previous photo"
                  onClick={() => showNeighbor(-1)}
                >
                  <ArrowLeft2 size={18} />
                </ActionIcon>
                <ActionIcon
                  variant="default"
                  size={44}
                  aria-label="Next photo"
                  onClick={() => showNeighbor(1)}
                >
                  <ArrowRight2 size={18} />
                </ActionIcon>
              </>
            )}
          </Group>
        </Modal>
      )}
    </Card>
  );
}
