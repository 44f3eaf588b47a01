import { Button } from '@mantine/core';
import { DocumentDownload } from 'iconsax-reactjs';

/** It is a link, so that the browser streams the archive to disk instead of into memory. */
export function ArchiveButton() {
  return (
    <Button
      component="a"
      href="/api/office/archive"
      download
      variant="default"
      leftSection={<DocumentDownload size={18} aria-hidden />}
    >
      Download all data
    </Button>
  );
}
