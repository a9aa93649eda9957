import type { Translation } from "../types";

export const common: Translation<"common"> = {
  appName: "Sofabeam",
  cancel: "取消",
  close: "关闭",
  goBack: "返回上一页",
  loading: "正在加载",
  openSettings: "打开设置",
  retry: "重试",
  stop: "停止",
  tabs: { Devices: "设备", Cast: "投屏", Remote: "遥控器", Settings: "设置" },
  time: {
    hours: "{{hours}} 小时",
    hoursAndMinutes: "{{hours}} 小时 {{minutes}} 分钟",
    minutes: "{{minutes}} 分钟",
    seconds: "{{seconds}} 秒",
    justNow: "刚刚",
  },
  saveFailed: "无法保存更改，请清理手机存储空间。",
  crash: {
    title: "出了点问题",
    message: "你的电视和设置都还在，重试即可继续。",
    action: "重试",
  },
};
