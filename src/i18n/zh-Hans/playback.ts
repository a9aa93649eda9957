import type { Translation } from "../types";

export const playback: Translation<"playback"> = {
  title: "正在播放",
  minimise: "收起",
  notificationTitle: "正在投屏到 {{tv}}",
  play: "播放",
  pause: "暂停",
  previous: "上一个",
  next: "下一个",
  skipBack: "后退 {{seconds}} 秒",
  skipForward: "前进 {{seconds}} 秒",
  position: "播放进度",
  positionValue: "{{position}}，共 {{duration}}",
  status: {
    downloading: "正在从 iCloud 下载…",
    loading: "正在加载 · {{tv}}",
    playing: "正在播放 · {{tv}}",
    paused: "已暂停 · {{tv}}",
  },
  formatWarning: "{{tv}} 可能无法播放 {{format}} 视频",
  keepOpen: "电视从本机读取视频，请保持应用打开、屏幕常亮。",
  volume: {
    label: "电视音量",
    down: "调低音量",
    up: "调高音量",
    unavailable: "请用电视自带的遥控器调节音量",
  },
  queue: {
    title: "播放队列",
    upNext: "接下来 · 第 {{number}} 个，共 {{total}} 个",
    nextInList: "列表中的下一个",
    automatic: "这些视频会依次播放。",
    manual: "下一个视频只在你选择后播放。",
    current: "正在播放",
    edit: "编辑",
    done: "完成",
    moveUp: "上移 {{title}}",
    moveDown: "下移 {{title}}",
    remove: "移除 {{title}}",
  },
  notices: {
    resumed: "已从 {{position}} 继续播放",
    startOver: "从头播放",
    pauseDeclined: "电视无法暂停这个视频。",
    seekDeclined: "电视无法跳到该位置。",
    takenOver: "{{tv}} 已开始播放其他内容。",
    stoppedOnTv: "已在 {{tv}} 上停止。",
  },
  miniBar: {
    connected: "已连接",
    disconnect: "断开连接",
    open: "打开 {{title}}，{{detail}}",
    starting: "正在加载…",
    photo: "第 {{number}} 张，共 {{total}} 张",
    mirror: "正在镜像屏幕",
  },
  chooseAnother: "另选一个",
  wifiSettings: "Wi-Fi 设置",
  quotedTitle: "“{{title}}”",
  yourScreen: "你的屏幕",
  errors: {
    tvUnreachable: {
      title: "无法连接 {{tv}}",
      message: "请确认电视已开机，并与手机连接同一个 Wi-Fi，然后重试。",
    },
    wifiLost: {
      title: "Wi-Fi 连接已断开",
      message: "请连接 {{tv}} 所在的 Wi-Fi，重试即可从中断处继续。",
    },
    addressChanged: {
      title: "手机的网络已变化",
      message: "请确认手机与 {{tv}} 连接同一个 Wi-Fi，重试即可继续。",
    },
    approvalDenied: {
      title: "{{tv}} 未允许投屏",
      message: "请重试，并在电视询问时选择“允许”。",
    },
    commandRejected: {
      title: "{{tv}} 正忙",
      message: "请关闭电视上打开的菜单或应用，然后重试。",
    },
    mediaRejected: {
      title: "{{tv}} 无法播放此内容",
      message: "电视无法显示{{item}}，可能不支持这种格式。",
    },
    noPicture: {
      title: "{{tv}} 没有在播放",
      message:
        "{{item}}未能开始播放或已卡住。可能是电视不支持这种格式、Wi-Fi 信号较弱，或被手机上的 VPN 阻挡。",
    },
    fileMissing: {
      title: "这个文件已不在手机上",
      message: "{{item}}已被移动或删除，请另选一个。",
    },
    downloadFailed: {
      title: "无法从 iCloud 下载",
      message: "{{item}}只存在于 iCloud。请检查网络连接和可用空间，然后重试。",
    },
    photoUnreadable: {
      title: "无法打开这张照片",
      message: "{{item}}已损坏、已删除或仍在 iCloud 中，请另选一张。",
    },
    permissionDenied: {
      title: "Sofabeam 无法打开这个文件",
      message: "请在设置中允许访问照片和视频，然后重试。",
    },
    captureFailed: {
      title: "无法共享屏幕",
      message: "请关闭其他正在录屏的应用，然后重试。",
    },
    serverFailed: {
      title: "无法发送到 {{tv}}",
      message: "手机无法在网络上共享{{item}}。请关闭再打开 Wi-Fi，然后重试。",
    },
  },
};
