<resources>
  <string name="shortcut_ask">Ask</string>
  <string name="shortcut_search">Search</string>
  <string name="shortcut_summarize">Summarize</string>
  <string name="shortcut_import">Add files</string>
  <string name="shortcut_library">Library</string>
</resources>
