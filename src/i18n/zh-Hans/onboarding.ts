import type { Translation } from "../types";

export const onboarding: Translation<"onboarding"> = {
  next: "下一步",
  start: "开始",
  progress: "第 {{step}} 步，共 {{total}} 步",
  wifi: {
    title: "手机里的视频\n在大屏上看",
    message: "让手机和电视连接同一个 Wi‑Fi，Sofabeam 会自动找到电视。",
  },
  permission: {
    title: "允许 Sofabeam\n查找你的电视",
    message: "手机询问本地网络权限时，请选择“允许”。任何内容都不会离开你的家。",
  },
  independence: {
    title: "一个应用\n连接多种电视",
    message: "$t(settings.about.independence)",
  },
};
