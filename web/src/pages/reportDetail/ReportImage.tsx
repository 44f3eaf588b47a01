import { Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { CloudChange, GallerySlash } from 'iconsax-reactjs';
import { useCallback } from 'react';

import { client, type Schemas } from '../../api/client';
import { useReportSource } from '../reports/ReportSource';
import classes from './reportDetail.module.css';

interface ReportImageProps {
  report: Schemas['ReportDetail'];
  mediaKey: string;
  alt: string;
  className?: string;
}

/** The file is fetched by script, because an <img> request cannot carry a share link's header. */
export function ReportImage({ report, mediaKey, alt, className }: ReportImageProps) {
  const { basePath, headers } = useReportSource();
  const isUploading = report.status.missingMediaKeys.includes(mediaKey);
  const { data: blob, isError } = useQuery({
    queryKey: ['media', mediaKey],
    queryFn: async ({ signal }) => {
      const { data } = await client.GET(`${basePath}/reports/{report_id}/media/{key}`, {
        params: { path: { report_id: report.content.id, key: mediaKey } },
        parseAs: 'blob',
        headers,
        signal,
      });
      return data;
    },
    enabled: !isUploading,
    // The key is the file's hash, so the file never changes.
    staleTime: 'static',
  });
  const showBlob = useCallback(
    (image: HTMLImageElement) => {
      if (!blob) return;
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );

  if (blob) return <img ref={showBlob} alt={alt} className={className} />;
  if (!isUploading && !isError) return <Skeleton className={className} />;

  const StateIcon = isUploading ? CloudChange : GallerySlash;
  return (
    <span className={`${className} ${classes.missingImage}`}>
      <StateIcon size={24} aria-hidden />
      {isUploading ? 'Still uploading' : "Couldn't load"}
    </span>
  );
}
