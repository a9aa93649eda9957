import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Page, PageFooter, PageScrollView } from "../../components/Page";
import { BackButton, PageHeader } from "../../components/PageHeader";

/** The frame that every state of the Mirror screen shares. */
export function MirrorPage({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Page
      header={<PageHeader title={t("mirror.title")} left={<BackButton />} />}
      footer={footer && <PageFooter>{footer}</PageFooter>}
    >
      <PageScrollView>{children}</PageScrollView>
    </Page>
  );
}
