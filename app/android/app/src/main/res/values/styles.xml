<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The launch screen. From Android 12 the system draws the app's icon on it. -->
        <item name="android:windowBackground">@color/page</item>
        <!-- The date and time pickers, and the text cursor. -->
        <item name="colorAccent">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
