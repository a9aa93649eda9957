import type { Translation } from "../types";

export const castHub: Translation<"castHub"> = {
  video: {
    title: "视频",
    detail: "在 {{tvName}} 上播放视频",
    noTv: "连接电视即可播放视频",
    unsupported: "{{tvName}} 无法播放视频",
  },
  photo: {
    title: "照片",
    detail: "展示照片或播放幻灯片",
    unsupported: "{{tvName}} 无法显示照片",
  },
  mirror: {
    title: "屏幕镜像",
    detail: "显示整个手机屏幕",
    unsupported: "{{tvName}} 无法显示你的屏幕",
  },
  systemMirroring: {
    detail: "使用控制中心的屏幕镜像",
    title: "从控制中心镜像",
    message: "iPhone 和 iPad 可直接镜像到支持隔空播放的电视。",
    openTitle: "打开控制中心",
    openDetail: "从右上角向下轻扫；有主屏幕按钮的机型从底部向上轻扫",
    tapTitle: "轻点“屏幕镜像”",
    tapDetail: "图标是两个重叠的屏幕",
    chooseTitle: "选择你的电视",
    chooseDetail: "如果电视显示代码，请输入",
  },
  continueWatching: {
    title: "继续观看",
    timeLeft: "还剩 {{time}}",
    stoppedAt: "看到 {{time}}",
    remove: "将“{{title}}”从继续观看中移除",
    emptyTitle: "还没有看到一半的视频",
    emptyDetail: "中途停下的视频会留在这里，随时可以接着看。",
    noAccessTitle: "观看进度已保存",
    noAccessDetail: "打开“视频”并允许访问，即可接着看。",
  },
};
