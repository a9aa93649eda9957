"""Drives a Cast receiver on 127.0.0.1 with pychromecast, and prints what it observed as JSON.

Usage: cast_sender.py PORT MEDIA_URL
"""

import json
import sys
import time

from pychromecast.socket_client import SocketClient

TIMEOUT_SECONDS = 30


def wait_until(description, is_met):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_met():
        if time.monotonic() > deadline:
            sys.exit(f"No {description} within {TIMEOUT_SECONDS} s")
        time.sleep(0.02)


def run_session(port, media_url):
    # The Chromecast class would also probe the device over HTTP.
    client = SocketClient("127.0.0.1", port=port, cast_type="cast", tries=1)
    receiver, media = client.receiver_controller, client.media_controller
    client.start()
    wait_until("receiver status", lambda: receiver.status)

    media.play_media(media_url, "video/mp4", title="Été 日本", media_info={"duration": 600})
    wait_until("PLAYING state", lambda: media.status.player_state == "PLAYING")
    media.seek(90)
    wait_until("position after the seek", lambda: media.status.current_time >= 90)
    media.pause()
    wait_until("PAUSED state", lambda: media.status.player_state == "PAUSED")
    receiver.set_volume(0.35)
    wait_until("new volume level", lambda: receiver.status.volume_level == 0.35)

    return {
        "appId": receiver.app_id,
        "contentId": media.status.content_id,
        "duration": media.status.duration,
    }


if __name__ == "__main__":
    print(json.dumps(run_session(int(sys.argv[1]), sys.argv[2])))
