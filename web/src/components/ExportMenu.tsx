import { Button, type ButtonProps, Menu } from '@mantine/core';
import { DocumentText, ExportCurve, Grid1 } from 'iconsax-reactjs';

import { type FileRequest, useDownload } from '../api/useDownload';

export type ExportFormat = 'xlsx' | 'csv';

const FORMATS = [
  { format: 'xlsx', label: 'Excel (XLSX)', icon: Grid1 },
  { format: 'csv', label: 'CSV', icon: DocumentText },
] as const;

interface ExportMenuProps extends ButtonProps {
  label?: string;
  /** Each export is offered in both formats, under its title if it has one. */
  exports: { title?: string; request: (format: ExportFormat) => ReturnType<FileRequest> }[];
}

export function ExportMenu({ label = 'Export', exports, ...buttonProps }: ExportMenuProps) {
  const download = useDownload();

  return (
    <Menu width={230}>
      <Menu.Target>
        <Button
          leftSection={<ExportCurve size={18} aria-hidden />}
          loading={download.isPending}
          {...buttonProps}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {exports.map(({ title, request }, index) => (
          <div key={index} role="group" aria-label={title}>
            {index > 0 && <Menu.Divider />}
            {title && <Menu.Label>{title}</Menu.Label>}
            {FORMATS.map(({ format, label: formatLabel, icon: FormatIcon }) => (
              <Menu.Item
                key={format}
                leftSection={<FormatIcon size={18} aria-hidden />}
                onClick={() => download.mutate(() => request(format))}
              >
                {formatLabel}
              </Menu.Item>
            ))}
          </div>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
