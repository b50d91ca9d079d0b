<resources>
  <string name="app_name" translatable="false">Namepeg</string>
  <string name="badge_hello">HELLO</string>
  <string name="badge_my_name_is">my name is</string>
  <string name="add_someone">Add someone</string>
  <string name="name">Name</string>
  <string name="name_prompt">Say or write a name</string>
  <string name="name_required">Name is required</string>
  <string name="name_too_long">Use 80 characters or fewer</string>
  <string name="save">Save</string>
  <string name="save_failed">Couldn’t save. Free up space on your watch and try again.</string>
  <string name="allow_location">Pin where you met</string>
  <string name="locating">Locating…</string>
  <string name="location_found">Location pinned</string>
  <string name="no_location">No location</string>
  <string name="location_denied">To pin where you met, allow location in your watch’s Settings.</string>
  <string name="search">Search</string>
  <string name="clear_search">Clear “%1$s”</string>
  <string name="no_match_title">No one found</string>
  <string name="no_match_body">Your watch has recent people. Search everyone on your phone.</string>
  <string name="empty_title">Meet someone?</string>
  <string name="empty_body">Tap the badge to add them.</string>
  <string name="not_synced_title">Not synced yet</string>
  <string name="not_synced_body">Open Namepeg on your phone to see your people here.</string>
  <string name="hidden_title">Your list is private</string>
  <string name="hidden_body">App lock is on. You can allow the list in Namepeg’s Settings on your phone.</string>
  <string name="limit_title">Unlock on your phone</string>
  <string name="limit_body">You’ve added your three free people.</string>
  <string name="free_slots">Free people left: %1$d</string>
  <string name="memory_hook">Memory hook</string>
  <string name="waiting_to_sync">Waiting to sync</string>
  <string name="waiting_queued">Saved on your watch. It syncs when your phone is nearby.</string>
  <string name="waiting_sent">Sent. Open Namepeg on your phone to finish.</string>
  <string name="missing_title">No longer on your watch</string>
  <string name="missing_body">The list changed on your phone.</string>
</resources>
