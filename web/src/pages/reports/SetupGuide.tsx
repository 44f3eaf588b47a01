import { Button, Progress } from '@mantine/core';
import { Box, Buildings, People, ScanBarcode, Shop, TickCircle } from 'iconsax-reactjs';
import { Link } from 'react-router';

import type { Schemas } from '../../api/client';
import { Card } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { StatusBadge } from '../../components/StatusBadge';

const STEPS = [
  {
    name: 'hasCustomers',
    icon: Buildings,
    title: 'Add your first customer',
    description: 'The company or site that hosts a machine.',
    link: { to: '/customers?new=1', label: 'Add customer' },
  },
  {
    name: 'hasMachines',
    icon: Shop,
    title: 'Register a machine',
    description: 'Give it a code, then print its QR label.',
    link: { to: '/machines?new=1', label: 'Add machine' },
  },
  {
    name: 'hasArticles',
    icon: Box,
    title: 'List what you refill',
    description: 'Technicians choose from these articles when they restock.',
    link: { to: '/articles?new=1', label: 'Add article' },
  },
  {
    name: 'hasTechnicians',
    icon: People,
    title: 'Add your technicians',
    description: 'They sign in to the phone app with their email address.',
    link: { to: '/team?new=1', label: 'Add user' },
  },
] as const;

export function SetupGuide({ progress }: { progress: Schemas['SetupProgress'] }) {
  const doneCount = STEPS.filter(({ name }) => progress[name]).length;
  const nextStep = STEPS.find(({ name }) => !progress[name]);
  const stepCount = STEPS.length + 1;

  return (
    <Card
      title="Get ready for the first visit"
      description={`${doneCount} of ${stepCount} steps done`}
    >
      <Progress value={(doneCount / stepCount) * 100} aria-label="Set-up progress" mb="xs" />
      {STEPS.map((step) => (
        <IconRow
          key={step.name}
          icon={step.icon}
          tone={progress[step.name] ? 'success' : 'accent'}
          title={step.title}
          description={step.description}
          action={
            progress[step.name] ? (
              <StatusBadge tone="success" icon={TickCircle}>
                Done
              </StatusBadge>
            ) : (
              <Button
                component={Link}
                to={step.link.to}
                variant={step === nextStep ? 'filled' : 'default'}
                w={140}
              >
                {step.link.label}
              </Button>
            )
          }
        />
      ))}
      <IconRow
        icon={ScanBarcode}
        title="Seal the first report"
        description="Scan a label with the phone app. The report appears here as soon as it is signed."
      />
    </Card>
  );
}
