import type { Translation } from "../types";

export const settings: Translation<"settings"> = {
  groups: { casting: "投屏", remote: "遥控器", appearance: "外观", data: "你的数据" },
  autoReconnect: { title: "自动重连", detail: "连接上次使用的电视" },
  mirrorQuality: "镜像画质",
  haptics: "触感反馈",
  touchpadSensitivity: "触控板灵敏度",
  theme: { title: "主题", system: "跟随系统", light: "浅色", dark: "深色" },
  language: { title: "语言", system: "跟随系统", en: "English", "zh-Hans": "简体中文" },
  clearDevices: {
    title: "清除已记住的设备",
    question: "清除已记住的设备？",
    consequence: "Sofabeam 将断开连接，并忘记所有电视及其名称和配对信息。",
    confirm: "清除设备",
    done: "已清除记住的设备",
  },
  clearHistory: {
    title: "清除历史记录",
    question: "清除历史记录？",
    consequence: "Sofabeam 将忘记你投屏过的内容和观看进度，你的文件不受影响。",
    confirm: "清除历史记录",
    done: "已清除历史记录",
  },
  about: {
    title: "关于",
    version: "版本 {{version}}",
    independence: "Sofabeam 是独立应用，与任何电视品牌、流媒体平台或设备制造商均无关联。",
    privacyCaption: "隐私保护",
    noAccount: { title: "无需账号", detail: "不用登录，也没有跟踪和数据分析。" },
    localOnly: { title: "不上传任何内容", detail: "视频、照片和屏幕画面通过 Wi-Fi 直接传到电视。" },
    onDevice: {
      title: "只保存在这部手机上",
      detail: "包括电视、设置和历史记录。配对信息保存在安全存储中。",
    },
    tvCaption: "支持的电视",
    casting: {
      title: "视频和照片",
      detail: "支持 DLNA 或 Google Cast 的电视。能播放哪些视频格式由电视决定。",
    },
    mirroring: { title: "屏幕镜像", detail: "电视要求同上，需使用 Android 手机。" },
    remote: {
      title: "遥控器",
      detail: "Android TV、Google TV、LG webOS，以及 2016 年起的三星电视。",
    },
  },
};
