import type { Translation } from "../types";

export const mirror: Translation<"mirror"> = {
  title: "屏幕镜像",
  setupHeadline: "将此屏幕显示到\n{{tvName}}",
  quality: "画质",
  qualities: { auto: "自动", "720p": "720p", "1080p": "1080p" },
  start: "开始",
  facts: {
    visibility: { title: "屏幕内容会全部显示", detail: "包括通知。受保护的视频会显示为黑屏。" },
    sound: { title: "声音仍从手机播放", detail: "电视只显示画面" },
    delay: { title: "画面会略有延迟", detail: "延迟长短取决于电视" },
    otherApps: { title: "可打开任意应用", detail: "离开 Sofabeam 后镜像仍会继续" },
    rotation: { title: "将手机横过来", detail: "电视上的画面会更大" },
    stopping: { title: "随时停止", detail: "在通知中点按“停止”，或锁定手机" },
  },
  status: {
    starting: "正在连接 {{tvName}}",
    live: "正在镜像到 {{tvName}}",
    paused: "已在 {{tvName}} 上暂停",
  },
  waitingForTv: "可能需要几秒钟",
  qualityInUse: "画质：{{quality}}",
  notices: {
    consentRefused: { title: "镜像未开始", detail: "需要你允许共享屏幕。请重试并选择允许。" },
    captureUnavailable: {
      title: "无法请求共享屏幕",
      detail: "此手机可能已关闭屏幕共享。请重试。",
    },
    screenLocked: { title: "镜像已停止", detail: "手机已锁定。点按“开始”以继续。" },
    endedBySystem: { title: "手机已结束屏幕共享", detail: "点按“开始”以继续。" },
  },
  noTv: {
    title: "连接电视以镜像屏幕",
    message: "请选择一台可显示手机屏幕的电视。",
    action: "前往“设备”",
  },
  notification: {
    channelName: "屏幕镜像",
    title: "正在镜像到 {{tvName}}",
    description: "屏幕上的所有内容都会显示在电视上",
  },
  streamTitle: "手机屏幕",
};
