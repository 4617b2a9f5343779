<?xml version="1.0" encoding="utf-8"?>
<!-- These resources are looked up by name, so the shrinker finds no reference to them.
     React Native's build generates its own keep.xml, so this file needs a different name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@raw/alarm,@raw/chime,@drawable/notification_icon" />
