import type { ReactNode } from "react";

import { Card } from "../../components/Card";
import { DividedList } from "../../components/Divider";
import { SettingsHeading } from "./SettingsHeading";

interface Props {
  title: string;
  /** The group's rows. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: Props) {
  return (
    <>
      <SettingsHeading>{title}</SettingsHeading>
      <Card>
        <DividedList>{children}</DividedList>
      </Card>
    </>
  );
}
