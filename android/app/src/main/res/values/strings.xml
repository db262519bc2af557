<resources>
    <string name="app_name">Nangan</string>
    <string name="share_preparing">Preparing to share…</string>
    <string name="share_failed">Couldn’t receive that item. Check your free space and share it again.</string>
</resources>
