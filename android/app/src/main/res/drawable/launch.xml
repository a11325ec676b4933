<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:width="96dp" android:height="96dp" android:gravity="center" android:drawable="@drawable/ic_mark" />
</layer-list>
