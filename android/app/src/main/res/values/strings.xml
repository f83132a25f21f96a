<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Setlist</string>
    <string name="title_activity_main">Setlist</string>
    <string name="package_name">app.musiciansetlist.manager</string>
    <string name="custom_url_scheme">app.musiciansetlist.manager</string>
</resources>
