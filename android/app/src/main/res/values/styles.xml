<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Dark in both system modes, like the app's default. Android 12 also uses it for the splash screen. -->
        <item name="android:windowBackground">@color/launch_background</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <!-- Colours the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
    </style>
</resources>
