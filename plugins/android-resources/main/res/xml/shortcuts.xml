<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- "Search for WORDS in Ibid" -->
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="{{package}}">
      <url-template android:value="ibid://search{?q}" />
      <parameter android:name="thing.name" android:key="q" />
    </intent>
  </capability>

  <!-- "Open LABEL in Ibid" runs the shortcut with that label. Any other label opens the app. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="{{package}}.MainActivity"
      android:targetPackage="{{package}}" />
  </capability>

  <shortcut
    android:shortcutId="ask"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_ask">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="ibid://ask"
      android:targetClass="{{package}}.MainActivity"
      android:targetPackage="{{package}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_ask" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="search"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_search">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="ibid://search"
      android:targetClass="{{package}}.MainActivity"
      android:targetPackage="{{package}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_search" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="summarize"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_summarize">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="ibid://summarize"
      android:targetClass="{{package}}.MainActivity"
      android:targetPackage="{{package}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_summarize" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="import"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_import">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="ibid://import"
      android:targetClass="{{package}}.MainActivity"
      android:targetPackage="{{package}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_import" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="library"
    android:icon="@mipmap/ic_launcher"
    android:shortcutShortLabel="@string/shortcut_library">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="ibid://library"
      android:targetClass="{{package}}.MainActivity"
      android:targetPackage="{{package}}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_library" />
    </capability-binding>
  </shortcut>
</shortcuts>
